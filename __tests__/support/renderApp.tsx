import { render, screen, userEvent } from '@testing-library/react-native';

import type { PlatformServices } from '@/types/platform';

import { App } from '../../App';

import { TestDatePicker } from './TestDatePicker';
import { TestPager } from './TestPager';

/** The app starts asynchronously, so the first query must be a `findBy`. */
export const renderApp = (services: PlatformServices) => {
  render(
    <App
      services={{ ...services, Pager: TestPager, DatePicker: TestDatePicker }}
    />,
  );
  return { user: userEvent.setup() };
};

/** Discards all in-memory state and starts the app on the same storage. */
export const restartApp = (services: PlatformServices) => {
  screen.unmount();
  return renderApp(services);
};
