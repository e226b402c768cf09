import Joi from 'joi';
import { StartupError } from './errors/startup-error';

export interface Environment {
  DATABASE_URL: string;
  DATABASE_POOL_SIZE: number;
  SMTP_URL: string;
  MAIL_FROM: string;
  MEDIA_DIRECTORY: string;
  HOST: string;
  PORT: number;
  TRUSTED_PROXIES?: string;
  SENTRY_DSN?: string;
  OPEN_METEO_URL?: string;
  OPEN_METEO_ARCHIVE_URL?: string;
  OPEN_METEO_API_KEY?: string;
  APNS_KEY_FILE?: string;
  APNS_KEY_ID?: string;
  APNS_TEAM_ID?: string;
  APNS_TOPIC: string;
  APNS_ENVIRONMENT: 'production' | 'sandbox';
  FCM_SERVICE_ACCOUNT_FILE?: string;
}

const ipRangeSchema = Joi.string().trim().ip();
const optionalHttpUrlSchema = Joi.string()
  .empty('')
  .uri({ scheme: /https?/ });

function validateIpRanges(text: string, helpers: Joi.CustomHelpers): string | Joi.ErrorReport {
  return text.split(',').some((range) => ipRangeSchema.validate(range).error) ? helpers.error('any.invalid') : text;
}

const environmentSchema = Joi.object<Environment, true>({
  DATABASE_URL: Joi.string()
    .pattern(/^postgres(ql)?:\/\//)
    .required(),
  DATABASE_POOL_SIZE: Joi.number().empty('').integer().min(1).default(10),
  SMTP_URL: Joi.string()
    .uri({ scheme: ['smtp', 'smtps'] })
    .required(),
  MAIL_FROM: Joi.string().pattern(/\S@\S/).required(),
  MEDIA_DIRECTORY: Joi.string().required(),
  HOST: Joi.string().empty('').hostname().default('0.0.0.0'),
  PORT: Joi.number().empty('').port().default(3000),
  TRUSTED_PROXIES: Joi.string().empty('').custom(validateIpRanges),
  SENTRY_DSN: Joi.string().empty('').uri(),
  OPEN_METEO_URL: optionalHttpUrlSchema,
  OPEN_METEO_ARCHIVE_URL: optionalHttpUrlSchema,
  OPEN_METEO_API_KEY: Joi.string().empty(''),
  APNS_KEY_FILE: Joi.string().empty(''),
  APNS_KEY_ID: Joi.string().empty(''),
  APNS_TEAM_ID: Joi.string().empty(''),
  APNS_TOPIC: Joi.string().empty('').default('sk.stavebnydennik.app'),
  APNS_ENVIRONMENT: Joi.string().empty('').valid('production', 'sandbox').default('production'),
  FCM_SERVICE_ACCOUNT_FILE: Joi.string().empty(''),
});

const EXPECTED_VALUES: Record<keyof Environment, string> = {
  DATABASE_URL: 'the address of PostgreSQL: postgres://USER:PASSWORD@HOST:5432/DATABASE',
  DATABASE_POOL_SIZE: 'a positive integer',
  SMTP_URL: 'the address of the mail server: smtps://USER:PASSWORD@HOST:465',
  MAIL_FROM: 'the sender address of e-mails',
  MEDIA_DIRECTORY: 'a persistent directory for uploaded files',
  HOST: 'the address to listen on',
  PORT: 'a port number',
  TRUSTED_PROXIES: 'comma-separated IP addresses or CIDR ranges',
  SENTRY_DSN: 'the DSN of a Sentry project',
  OPEN_METEO_URL: 'the origin of an Open-Meteo forecast API: https://HOST',
  OPEN_METEO_ARCHIVE_URL: 'the origin of an Open-Meteo archive API: https://HOST',
  OPEN_METEO_API_KEY: 'the key of an Open-Meteo subscription',
  APNS_KEY_FILE: 'the path of an APNs .p8 key',
  APNS_KEY_ID: 'the id of the APNs key',
  APNS_TEAM_ID: 'the id of the Apple team',
  APNS_TOPIC: 'the bundle identifier of the app',
  APNS_ENVIRONMENT: 'production or sandbox',
  FCM_SERVICE_ACCOUNT_FILE: 'the path of the JSON key of a Firebase service account',
};

/** Throws a `StartupError` with one line per faulty variable. It omits the values, which can hold passwords. */
export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const result = environmentSchema.validate({ ...variables }, { abortEarly: false, stripUnknown: true });
  if (!result.error) return result.value;

  const faultyNames = new Set(result.error.details.map((detail) => detail.path[0] as keyof Environment));
  const lines = [...faultyNames].map(
    (name) => `${name} is ${variables[name] ? 'invalid' : 'not set'}. Set it to ${EXPECTED_VALUES[name]}.`,
  );
  throw new StartupError(lines.join('\n'));
}
