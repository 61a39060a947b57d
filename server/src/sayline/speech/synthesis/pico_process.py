"""Child process: reads UTF-8 text from stdin and writes int16 PCM to stdout.

Usage: python pico_process.py VOICE_ID SPEED PITCH.
It imports only py_nanotts, so that it starts quickly.
"""

import sys

from py_nanotts import NanoTTS

# Pico's output clips at its default volume of 1.
VOLUME = 0.6

if __name__ == "__main__":
    voice_id, speed, pitch = sys.argv[1:]
    text = sys.stdin.buffer.read().decode()
    pcm = NanoTTS().speak(text, voice_id, float(speed), pitch=float(pitch), volume=VOLUME)
    sys.stdout.buffer.write(pcm)
