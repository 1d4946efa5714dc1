import { execFileSync, spawnSync } from 'node:child_process';
import { copyFileSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';

/** Runs the commands of the package's own guide, and returns their output and the unpacked directory. */
export function runGuide(zipPath: string, directory: string, afterUnzip = '') {
  mkdirSync(directory, { recursive: true });
  copyFileSync(zipPath, join(directory, 'nawe-package.zip'));
  const guide = execFileSync('unzip', ['-p', zipPath, 'HOW-TO-VERIFY.txt'], { encoding: 'utf8' });
  const [unzipCommand, ...commands] = guide.match(/^ {4}.*/gm)!;
  const script = [unzipCommand, afterUnzip, ...commands].join('\n');
  const { stdout } = spawnSync('sh', ['-c', script], { cwd: directory, encoding: 'utf8' });
  return { output: stdout, packageDirectory: join(directory, 'package') };
}

export function readPdfText(path: string) {
  return execFileSync('pdftotext', ['-layout', path, '-'], { encoding: 'utf8' });
}
