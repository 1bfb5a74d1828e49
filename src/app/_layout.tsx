export { RootLayout as default } from '../features/root/RootLayout';
export { UnexpectedErrorScreen as ErrorBoundary } from '../features/root/UnexpectedErrorScreen';

// Puts Home below a screen that a link or a file opens.
export const unstable_settings = { anchor: 'index' };
