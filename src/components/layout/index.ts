export { BottomBar } from './BottomBar';
export { Header } from './Header';
export { PageTitle } from './PageTitle';
export { Screen } from './Screen';
export { ScrollScreen } from './ScrollScreen';
