import { emailSchema } from '@nfa/common';
import { VERSION } from '@nfa/common/server/version';
import { program, type Command, type Option } from 'commander';
import { loadEnvironment } from './environment.ts';
import { agentFlagsSchema, dataDirSchema, gatewayFlagsSchema, gatewayUrlSchema, parseFlags } from './flagRules.ts';
import { exitWith, runUntilSignalled } from './lifetime.ts';
import { AGENT_OPTIONS, DATA_DIR_OPTION, GATEWAY_OPTIONS, GATEWAY_URL_OPTION } from './options.ts';
import { runAgent, runGateway } from './parts.ts';

function command(usage: string, description: string, options: Option[]): Command {
    const made = program.command(usage, { isDefault: usage === 'serve' }).description(description);
    for (const option of [...options, DATA_DIR_OPTION]) made.addOption(option);
    return made;
}

program
    .name('nas-file-access')
    .description('Reach the files on a home storage device from anywhere')
    .version(VERSION)
    .addHelpText('after', '\nTo begin:\n  nas-file-access --share <dir>\n  nas-file-access serve --help');

command('serve', 'run gateway, web app and agent together (the default)', [
    ...AGENT_OPTIONS,
    ...GATEWAY_OPTIONS,
]).action((given: unknown) =>
    runUntilSignalled(async (running) => {
        const agentFlags = parseFlags(agentFlagsSchema, given);
        const gateway = await runGateway(parseFlags(gatewayFlagsSchema, given), running);
        await runAgent(agentFlags, await gateway.listenForLocalAgent(), running);
    }),
);

command('gateway', 'run the server that phones and agents connect to', GATEWAY_OPTIONS).action((given: unknown) =>
    runUntilSignalled((running) => runGateway(parseFlags(gatewayFlagsSchema, given), running)),
);

command('agent', 'share a folder of this device through a gateway', [GATEWAY_URL_OPTION, ...AGENT_OPTIONS]).action(
    (given: unknown) => {
        const { gateway } = parseFlags(gatewayUrlSchema, given);
        return runUntilSignalled((running) => runAgent(parseFlags(agentFlagsSchema, given), gateway, running));
    },
);

command('reset-password <email>', 'give an account a new password and sign it out everywhere', []).action(
    async (email: string, given: unknown) => {
        const { resetPassword } = await import('@nfa/gateway');
        const { dataDir } = parseFlags(dataDirSchema, given);
        console.log(`New password: ${await resetPassword(dataDir, parseFlags(emailSchema, email))}`);
    },
);

loadEnvironment();
await program.parseAsync().catch(exitWith);
process.exit();
