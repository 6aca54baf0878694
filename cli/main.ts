import { Command } from 'commander';
import { reportFailure, UsageError } from './failure';

/** Only the command that runs is loaded. */
const COMMAND_LOADERS = new Map<string, () => Promise<{ command: Command }>>([
  ['create', () => import('./commands/create')],
  ['import', () => import('./commands/import')],
  ['list', () => import('./commands/list')],
  ['search', () => import('./commands/search')],
  ['duplicates', () => import('./commands/duplicates')],
  ['export', () => import('./commands/export')],
  ['check', () => import('./commands/check')],
  ['backup', () => import('./commands/backup')],
  ['restore', () => import('./commands/restore')],
]);

const HELP_FOOTER = `
The password is read from a hidden prompt, or from --password-file.
Exit codes: 0 success, 1 failure or damage, 2 usage, 3 wrong password, 130 interrupted.`;

async function runProgram(): Promise<void> {
  const program = new Command('keepstick')
    .description('Open a Keepstick vault on a computer.')
    .addHelpText('afterAll', HELP_FOOTER)
    .showHelpAfterError('Run with --help for usage.')
    .hook('preAction', (_, { args }) => {
      // An unset shell variable would otherwise name the current directory.
      if (args.includes('')) throw new UsageError('A path argument is empty.');
    })
    .exitOverride();
  const namedLoader = COMMAND_LOADERS.get(process.argv[2] ?? '');
  for (const loadCommand of namedLoader ? [namedLoader] : COMMAND_LOADERS.values()) {
    const { command } = await loadCommand();
    command.option('--password-file <FILE>', 'read the password from a file');
    program.addCommand(command.copyInheritedSettings(program));
  }
  await program.parseAsync();
}

for (const stream of [process.stdout, process.stderr]) {
  stream.on('error', (error: NodeJS.ErrnoException) => {
    // A reader such as `head` closes the pipe once it has enough.
    if (error.code !== 'EPIPE' && stream === process.stdout)
      process.exitCode = reportFailure(error);
  });
}

runProgram().catch((error: unknown) => {
  process.exitCode = reportFailure(error);
});
