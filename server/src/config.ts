import path from 'node:path';
import { z } from 'zod';
import { formatIssues } from './errors';

const DEFAULT_GEODATA_DIRECTORY = path.resolve(__dirname, '../../.geodata');

const environmentSchema = z.object({
  GEODATA_DIRECTORY: z.string().default(DEFAULT_GEODATA_DIRECTORY),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
  ROUTE_QUEUE_LIMIT: z.coerce.number().int().positive().default(64),
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

export type Config = ReturnType<typeof readConfig>;

/** Reads the settings from `environment`. An empty variable counts as unset. */
export function readConfig(environment: NodeJS.ProcessEnv) {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (!result.success) {
    throw new Error(`Invalid environment variable: ${formatIssues(result.error)}`);
  }
  return {
    geodataDirectory: path.resolve(result.data.GEODATA_DIRECTORY),
    host: result.data.HOST,
    port: result.data.PORT,
    rateLimitPerMinute: result.data.RATE_LIMIT_PER_MINUTE,
    routeQueueLimit: result.data.ROUTE_QUEUE_LIMIT,
    trustedProxies: result.data.TRUSTED_PROXIES,
    logLevel: result.data.LOG_LEVEL,
  };
}
