import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');

/** Starts the Expo CLI without network access or prompts. Only its errors are printed. */
export function spawnExpo(
  projectDirectory: string,
  apiUrl: string,
  cliArguments: string[],
): ChildProcess {
  const cliPath = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli');
  return spawn(process.execPath, [cliPath, ...cliArguments], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: apiUrl },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export async function runExpo(
  projectDirectory: string,
  apiUrl: string,
  cliArguments: string[],
): Promise<void> {
  const [exitCode] = await once(spawnExpo(projectDirectory, apiUrl, cliArguments), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${cliArguments[0]} exited with code ${exitCode}`);
}

/** Copies the files that the preview loads by URL: the chart, and maplibre-gl's worker. */
export function copyPreviewFiles(): void {
  const sourcePaths = [
    'assets/chart',
    'node_modules/maplibre-gl/dist/maplibre-gl-worker.mjs',
    'node_modules/maplibre-gl/dist/maplibre-gl-shared.mjs',
  ];
  for (const sourcePath of sourcePaths) {
    const targetPath = path.join(PREVIEW_DIRECTORY, 'public', path.basename(sourcePath));
    cpSync(path.join(ROOT_DIRECTORY, sourcePath), targetPath, { recursive: true });
  }
}
