import { pressControl } from './pressControl';
import { renderApp, type AppOptions } from './renderApp';

export async function openPlanner(options?: AppOptions) {
  const app = await renderApp(options);
  await pressControl('Planner', 'tab');
  return app;
}
