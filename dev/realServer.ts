import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as waitForDelay } from 'node:timers/promises';
import { promisify } from 'node:util';

export const SERVER_DIRECTORY = join(__dirname, '../server');
const POLL_INTERVAL_MS = 50;
const POLL_TIMEOUT_MS = 120_000;

/** The Python server, with its own database, media directory and SMTP catcher. */
export type RealServer = {
  apiUrl: string;
  databaseUrl: string;
  pythonPath: string;
  /** The environment variables that configure the process. */
  settings: Record<string, string>;
  /** Waits for an unread email to `email`, and returns its sign-in code. */
  readSignInCode: (email: string) => Promise<string>;
  /** Lets an address request another code without waiting a minute. */
  clearRateLimits: () => Promise<void>;
  /** Sends SIGKILL. The data stays for `startProcess`. */
  killProcess: () => Promise<void>;
  startProcess: () => Promise<void>;
  /** Kills the process and deletes its data. */
  dispose: () => Promise<void>;
};

const runCommand = async (file: string, values: string[]) => {
  const { stdout } = await promisify(execFile)(file, values, {
    cwd: SERVER_DIRECTORY,
  });
  return stdout.trim();
};

export const findFreePort = async (): Promise<number> => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  // A TCP server's address is never a pipe name.
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
};

export const pollForValue = async <Value>(
  description: string,
  readValue: () => Promise<Value | undefined>,
): Promise<Value> => {
  const deadline = Date.now() + POLL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await readValue();
    if (value !== undefined) {
      return value;
    }
    await waitForDelay(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Timed out after ${POLL_TIMEOUT_MS} ms waiting for ${description}`,
  );
};

const consumeSignInCode = async (mailDirectory: string, email: string) => {
  const fileNames = await readdir(mailDirectory);
  for (const fileName of fileNames.filter(name => name.endsWith('.eml'))) {
    const path = join(mailDirectory, fileName);
    const message = await readFile(path, 'utf8');
    if (message.includes(`To: ${email}`)) {
      await rm(path);
      return /^Subject: (\d{6})/m.exec(message)?.[1];
    }
  }
  return undefined;
};

/** Creates its database on the PostgreSQL server of `DATABASE_URL`, or on localhost. */
export const startRealServer = async (): Promise<RealServer> => {
  const python = await runCommand('poetry', ['env', 'info', '--executable']);
  const dataDirectory = await mkdtemp(join(tmpdir(), 'tonecase-'));
  const databaseUrl = new URL(
    process.env.DATABASE_URL || 'postgresql://localhost',
  );
  databaseUrl.pathname = `tonecase_test_${randomBytes(6).toString('hex')}`;
  const settings = {
    DATABASE_URL: databaseUrl.href,
    PORT: String(await findFreePort()),
    SMTP_PORT: String(await findFreePort()),
    JWT_SECRET: randomBytes(32).toString('hex'),
    MEDIA_DIRECTORY: join(dataDirectory, 'media'),
    MAIL_DIRECTORY: join(dataDirectory, 'mail'),
  };
  const apiUrl = `http://127.0.0.1:${settings.PORT}`;
  let child: ChildProcess;

  const runPython = async (script: string) => {
    await runCommand(python, ['-c', `import sys; ${script}`, databaseUrl.href]);
  };

  const startProcess = async () => {
    child = spawn(python, ['-m', 'dev.serve'], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...settings },
    });
    let output = '';
    child.stdout?.on('data', chunk => (output += chunk));
    child.stderr?.on('data', chunk => (output += chunk));
    await pollForValue(`${apiUrl}/health`, async () => {
      if (child.exitCode !== null) {
        throw new Error(`The server exited during startup: ${output}`);
      }
      return fetch(`${apiUrl}/health`).catch(() => undefined);
    });
  };

  const killProcess = async () => {
    if (child.kill('SIGKILL')) {
      await once(child, 'exit');
    }
  };

  const dispose = async () => {
    await killProcess();
    await runPython(
      'from dev.database import drop_database; drop_database(sys.argv[1])',
    );
    await rm(dataDirectory, { recursive: true });
  };

  try {
    await startProcess();
  } catch (error) {
    await Promise.allSettled([dispose()]);
    throw error;
  }
  return {
    apiUrl,
    databaseUrl: databaseUrl.href,
    pythonPath: python,
    settings,
    readSignInCode: email =>
      pollForValue(`an email to ${email}`, () =>
        consumeSignInCode(settings.MAIL_DIRECTORY, email),
      ),
    clearRateLimits: () =>
      runPython(
        'import psycopg; psycopg.connect(sys.argv[1], autocommit=True).execute("DELETE FROM rate_limit_events")',
      ),
    killProcess,
    startProcess,
    dispose,
  };
};
