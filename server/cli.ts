import { Command } from 'commander';
import { addAccountCommands } from './admin/account.commands';
import { addApiKeyCommands } from './admin/apiKey.commands';
import { addBackupCommands } from './admin/backup.commands';
import { addErasureCommands } from './admin/erasure.commands';
import { runProgram } from './runProgram';

const program = new Command('npm run admin --')
  .description('Looks after the Lintel server whose data is in DATA_DIR.')
  .showHelpAfterError();

addAccountCommands(program);
addApiKeyCommands(program);
addBackupCommands(program);
addErasureCommands(program);

runProgram(() => program.parseAsync());
