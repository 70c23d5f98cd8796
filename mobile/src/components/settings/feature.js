import SettingsScreen from './settingsScreen';

export default { screens: [{ name: 'Settings', path: 'settings', component: SettingsScreen }] };
