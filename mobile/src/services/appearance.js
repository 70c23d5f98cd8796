import { Appearance } from 'react-native';

// Android ignores the config's `userInterfaceStyle`, and would draw dark pickers over light screens.
Appearance.setColorScheme('light');
