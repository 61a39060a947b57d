@import "@fontsource/atkinson-hyperlegible-next/500.css";
@import "@fontsource/jetbrains-mono/500.css";
@import "@fontsource/lexend/500.css";
@import "@fontsource/literata/500.css";
