import { createInterface } from 'node:readline';
import Joi from 'joi';
import { createRuleBasedFormatter } from '../../src/formatter/rule-based-formatter';

const inputSchema = Joi.object<{ transcript: string }>({ transcript: Joi.string().allow('').required() }).unknown();
const formatter = createRuleBasedFormatter();

// An invalid line prints an error object, so that output lines still correspond to input lines.
for await (const line of createInterface({ input: process.stdin })) {
  if (line.trim() === '') continue;
  try {
    const { transcript } = Joi.attempt(JSON.parse(line), inputSchema);
    console.log(JSON.stringify(await formatter.formatTranscript(transcript)));
  } catch (error) {
    console.log(JSON.stringify({ error: error instanceof Error ? error.message : String(error) }));
    process.exitCode = 1;
  }
}
