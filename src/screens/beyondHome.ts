export { ExplanationScreen } from './explanation/ExplanationScreen';
export { AboutScreen } from './settings/AboutScreen';
export { PreferencesScreen } from './settings/PreferencesScreen';
export { VisualizerScreen } from './visualizer/VisualizerScreen';
