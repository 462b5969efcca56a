export { RootLayout as default, CrashScreen as ErrorBoundary } from '../screens/Root/RootLayout';
export const unstable_settings = { anchor: 'index' };
