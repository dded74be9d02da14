@font-face {
  font-family: IBMPlexSansArabic-Regular;
  src: url('@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf');
}

@font-face {
  font-family: IBMPlexSansArabic-Medium;
  src: url('@expo-google-fonts/ibm-plex-sans-arabic/500Medium/IBMPlexSansArabic_500Medium.ttf');
}

@font-face {
  font-family: IBMPlexSansArabic-SemiBold;
  src: url('@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf');
}

@font-face {
  font-family: IBMPlexSansArabic-Bold;
  src: url('@expo-google-fonts/ibm-plex-sans-arabic/700Bold/IBMPlexSansArabic_700Bold.ttf');
}

@font-face {
  font-family: Lucide;
  src: url('@react-native-vector-icons/lucide/fonts/Lucide.ttf');
}

:root {
  color-scheme: light dark;
  --page: light-dark(#edf3f0, #0a100e);
  --card: light-dark(#ffffff, #19211e);
  --field: light-dark(#f4f7f6, #222c28);
  --border: light-dark(#dde4e1, #313d38);
  --text: light-dark(#14201c, #ecf2ef);
  --muted: light-dark(#52615c, #a6b5af);
  --primary: light-dark(#0b6b57, #5fcfb0);
  --on-primary: light-dark(#ffffff, #04251d);
  --warning: light-dark(#874a00, #f4be6e);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  color: var(--text);
  font:
    14px/1.55 IBMPlexSansArabic-Regular,
    sans-serif;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll indicators take no width. */
body:not(:has(.workbench)) * {
  scrollbar-width: none;
}
