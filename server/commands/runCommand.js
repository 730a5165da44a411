import { resolve } from 'node:path';
import { Command } from 'commander';
import { readSettings } from '../settings.js';

const isBug = (error) => error instanceof TypeError || error instanceof ReferenceError;

/**
 * Runs the npm script `name`. `define(command, settings)` gives the commander Command its description, arguments,
 * options and action. To refuse, the action throws an Error whose message is a sentence for the operator.
 */
export async function runCommand(name, define) {
    try {
        const settings = readSettings(process.env);
        settings.PLACES_DIR = resolve(settings.PLACES_DIR);
        // npm runs a script in the project's root, but the operator's paths start where the command was typed.
        if (process.env.npm_lifecycle_event === name) process.chdir(process.env.INIT_CWD);

        const command = new Command(`npm run ${name} --`);
        define(command, settings);
        await command.showHelpAfterError(`Usage: ${command.name()} ${command.usage()} (--help says more)`).parseAsync();
    } catch (error) {
        console.error(isBug(error) ? error : error.message);
        process.exitCode = 1;
    }
}
