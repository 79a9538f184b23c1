import { readConfig } from './config';
import { reportFailure } from './errors';
import { buildGeodataDirectory } from './geodata/buildGeodataDirectory';

function reportProgress(message: string): void {
  console.log(`[${process.uptime().toFixed(0).padStart(4)} s] ${message}`);
}

async function runBuild(): Promise<void> {
  const [sourceDirectory, ...extraArguments] = process.argv.slice(2);
  if (!sourceDirectory || extraArguments.length > 0) {
    throw new Error('Usage: npm run geodata:build -- SOURCE_DIRECTORY');
  }
  const outputDirectory = readConfig(process.env).geodataDirectory;

  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM']) {
    process.once(signalName, () => controller.abort(new Error(`Interrupted by ${signalName}`)));
  }

  const { signal } = controller;
  await buildGeodataDirectory({ sourceDirectory, outputDirectory, reportProgress, signal });
  reportProgress(`Done: ${outputDirectory}`);
}

runBuild().catch(reportFailure);
