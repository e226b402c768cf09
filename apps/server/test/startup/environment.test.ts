import { expect, test } from 'vitest';
import { parseEnvironment } from '../../src/environment';

test('gives an empty optional setting its default', () => {
  const environment = parseEnvironment({
    DATABASE_URL: 'postgres://localhost/logbook',
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'logbook@example.com',
    MEDIA_DIRECTORY: 'media',
    DATABASE_POOL_SIZE: '',
    HOST: '',
    PORT: '',
  });

  expect(environment).toMatchObject({ DATABASE_POOL_SIZE: 10, HOST: '0.0.0.0', PORT: 3000 });
});
