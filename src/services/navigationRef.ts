import { createNavigationContainerRef, type ParamListBase } from '@react-navigation/native';

/** Dispatches to the focused navigator, which a screen's own `navigation` cannot always reach. */
export const navigationRef = createNavigationContainerRef<ParamListBase>();
