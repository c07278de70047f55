export { RootLayout as default } from '../components/navigation/RootLayout';
export { RootErrorBoundary as ErrorBoundary } from '../components/navigation/RootErrorBoundary';
