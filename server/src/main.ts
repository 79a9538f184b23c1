import { createApp } from './app';
import { readConfig } from './config';
import { reportFailure } from './errors';

async function startServer(): Promise<void> {
  const config = readConfig(process.env);
  const app = await createApp(config);
  for (const signalName of ['SIGINT', 'SIGTERM']) {
    process.once(signalName, () => app.close().catch(reportFailure));
  }
  await app.listen({ host: config.host, port: config.port });
}

startServer().catch(reportFailure);
