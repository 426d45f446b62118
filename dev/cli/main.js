import { COMMANDS } from './commands';

function formatUsage() {
  const lines = [...COMMANDS].map(
    ([name, { parameters }]) =>
      `  ${name} ${parameters.map(parameter => `<${parameter}>`).join(' ')}`,
  );
  return ['Usage: npm run -s cli -- <command>', ...lines].join('\n');
}

function printRecord(record) {
  process.stdout.write(`${JSON.stringify(record)}\n`);
}

async function runCommand([name, ...args]) {
  const command = COMMANDS.get(name);
  if (command?.parameters.length !== args.length) {
    throw new Error(formatUsage());
  }
  await command.run(printRecord, ...args);
}

// A reader such as `head` may close the pipe early.
process.stdout.on('error', error =>
  process.exit(error.code === 'EPIPE' ? 0 : 1),
);

runCommand(process.argv.slice(2)).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
