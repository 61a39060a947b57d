export type AboutEntry = { title: string; description: string };

export type AboutSection = { title: string; entries: AboutEntry[] };

export const ABOUT_SUMMARY =
  "Sayline makes captions for deaf and hard of hearing people. Speech is turned into text on Sayline's own server and is sent to no other company.";

export const ABOUT_SECTIONS: AboutSection[] = [
  {
    title: "What the server stores",
    entries: [
      {
        title: "Your account",
        description:
          "Your email, a scrambled form of your password, your settings and your word lists.",
      },
      { title: "Your transcripts", description: "Their text, times, speaker names and bookmarks." },
      {
        title: "Audio, only when you choose",
        description:
          "Files that you upload, and sessions with Save audio on. With Save audio off, sound is captioned and never stored.",
      },
      {
        title: "Voice patterns, while captions run",
        description:
          "Numbers that tell speakers apart. They are deleted when the session is finished.",
      },
      {
        title: "Until you delete it",
        description:
          "A deleted transcript is erased within 24 hours. Delete all my data removes your account and everything in it.",
      },
    ],
  },
  {
    title: "Licences",
    entries: [
      {
        title: "Moonshine",
        description: "Speech recognition, by Moonshine AI. MIT for the English models.",
      },
      { title: "Silero VAD", description: "Speech detection, by the Silero Team. MIT." },
      { title: "Resemblyzer", description: "Speaker labels, by Resemble AI. Apache 2.0." },
      { title: "SVOX Pico", description: "Server voices, by SVOX AG. Apache 2.0." },
      { title: "FFmpeg and PyAV", description: "Audio and video files. LGPL or GPL, and BSD." },
      {
        title: "Atkinson Hyperlegible Next, Lexend, Literata, JetBrains Mono",
        description: "Caption fonts. SIL Open Font License 1.1.",
      },
      {
        title: "Font Awesome Free",
        description: "Icons, by Fonticons. CC BY 4.0 and SIL OFL 1.1.",
      },
      { title: "React, React Native, Expo, FastAPI", description: "The apps and the server. MIT." },
    ],
  },
];
