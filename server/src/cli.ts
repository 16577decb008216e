#!/usr/bin/env node
import { existsSync } from 'node:fs'
import { Argument, Command } from 'commander'
import manifest from '../package.json'
import { backup, restore } from './commands/backup'
import { checkAdapter } from './commands/checkAdapter'
import { importPrices } from './commands/importPrices'
import { printStaff, setRole } from './commands/staff'
import { checkSettings, start } from './commands/start'
import { SetupError } from './config/settings'
import { Refusal } from './lib/refusal'

const saoek = new Command('saoek')
  .description(
    'Runs a Saoek shop. Settings come from the environment, or from .env in this folder.',
  )
  .version(manifest.version)
  .showHelpAfterError()

saoek.command('start').description('serve the API and the web app').action(start)
saoek.command('check').description('name any missing or wrong setting').action(checkSettings)

const staff = saoek.command('staff').description('add, remove or list staff')
staff
  .command('add')
  .description('give a role to the Google account with this address')
  .argument('<email>')
  .addArgument(new Argument('<role>').choices(['advisor', 'designer', 'ops']))
  .action(setRole)
staff
  .command('remove <email>')
  .description('make them a homeowner again')
  .action((email) => setRole(email, 'homeowner'))
staff.command('list').description('show who has a role').action(printStaff)

saoek
  .command('import <file>')
  .description('apply a price list in CSV or xlsx, whole or not at all')
  .option('--preview', 'only show what would change')
  .action(importPrices)
saoek
  .command('backup <file>')
  .description('write all records and uploads to a .tar.gz')
  .action(backup)
saoek.command('restore <file>').description('load a backup into an empty database').action(restore)
saoek
  .command('check-adapter <module>')
  .description('run the conformance suite on a payment adapter, against its gateway’s sandbox')
  .requiredOption('--pays <card>', 'a test number that pays')
  .requiredOption('--declined <card>', 'a test number that is declined')
  .option('--confirms <card>', 'a test number that asks for 3-D Secure')
  .action(checkAdapter)

/** One line for what the operator can mend, and the whole error for anything else. */
function explain(error: NodeJS.ErrnoException): unknown {
  if (error instanceof Refusal) return error.text.en
  return error instanceof SetupError || error.code ? error.message || error.code : error
}

if (existsSync('.env')) process.loadEnvFile('.env')
await saoek.parseAsync().catch((error) => {
  console.error(explain(error))
  process.exit(1)
})
