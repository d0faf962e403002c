import {PROBLEMS} from '@boxing-club/contract/problems';
import {readPhone} from '@boxing-club/contract/typed-input';
import * as z from 'zod';
import {OperatorError} from './errors/operator-error';

/** Text that `read` turns into a value, or throws on. The text itself is never shown. */
const readAs = <Value>(
  read: (text: string) => Value,
  expected: string,
): z.ZodType<Value, string> =>
  z.string(`is needed: ${expected}`).transform((text, context) => {
    try {
      return read(text);
    } catch {
      context.addIssue({code: 'custom', message: `must be ${expected}`});
      return z.NEVER;
    }
  });

const wholeNumber = (most: number): z.ZodType<number, string> =>
  readAs(
    text => z.int().min(1).max(most).parse(Number(text)),
    `a whole number from 1 to ${most}`,
  );

const webAddress = readAs(text => {
  const {username, password} = new URL(text);
  z.literal('').parse(username + password);
  return z.url({protocol: /^https?$/}).parse(text);
}, 'an http or https address, with no user:password@ before the host');

const phone = z.string().transform((text, context) => {
  const reading = readPhone(text);
  if ('problem' in reading) {
    context.addIssue({
      code: 'custom',
      message: `is wrong: ${PROBLEMS[reading.problem]}`,
    });
    return z.NEVER;
  }
  return reading.value;
});

const proxyAddress = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

export const StorageSettings = z.object({
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
});
export type StorageSettings = z.output<typeof StorageSettings>;

export const KaspiSettings = z.object({
  KASPI_URL: webAddress,
  KASPI_API_KEY: z.string('is needed'),
});
export type KaspiSettings = z.output<typeof KaspiSettings>;

/** Each group is set whole, or not at all. */
const GROUPS = {
  KASPI_: ['KASPI_URL', 'KASPI_API_KEY', 'KASPI_DEVICE_TOKEN'],
  REVIEW_: ['REVIEW_PHONE', 'REVIEW_CODE'],
} as const;

export const Settings = z
  .object({
    ...StorageSettings.shape,
    ...KaspiSettings.partial().shape,
    KASPI_DEVICE_TOKEN: z.string().optional(),
    HOST: z.string().default('127.0.0.1'),
    PORT: wholeNumber(65_535).default(3000),
    ADMIN_PHONE: phone.optional(),
    CODES_PER_ADDRESS_HOUR: wholeNumber(1_000_000_000).default(120),
    NEW_NUMBER_CODES_PER_DAY: wholeNumber(1_000_000_000).default(1000),
    REVIEW_PHONE: phone.optional(),
    REVIEW_CODE: z
      .string()
      .regex(/^\d{6}$/, 'must be six digits')
      .optional(),
    // A proxy on this machine is the usual set-up, and nobody else can call from loopback.
    TRUST_PROXY: readAs(
      text => z.array(proxyAddress).parse(text.trim().split(/\s*,\s*/)),
      "the proxy's addresses or ranges with commas between them, or loopback",
    ).default(['loopback']),
    GOOGLE_MAPS_WEB_KEY: z.string().optional(),
    PRIVACY_URL: webAddress.optional(),
    LOG_LEVEL: z
      .enum(
        ['info', 'warn', 'error', 'silent'],
        'must be info, warn, error or silent',
      )
      .default('info'),
  })
  .superRefine((settings, context) => {
    for (const [prefix, names] of Object.entries(GROUPS)) {
      const missing = names.filter(name => !settings[name]);
      for (const name of missing.length < names.length ? missing : []) {
        const message = `is needed with the other ${prefix} settings`;
        context.addIssue({code: 'custom', path: [name], message});
      }
    }
  })
  .refine(
    ({REVIEW_PHONE, ADMIN_PHONE}) =>
      !REVIEW_PHONE || REVIEW_PHONE !== ADMIN_PHONE,
    {path: ['REVIEW_PHONE'], error: 'must not be ADMIN_PHONE'},
  );
export type Settings = z.output<typeof Settings>;

export const SmsSettings = z
  .object({
    SMS_URL: webAddress,
    SMS_METHOD: z
      .enum(['GET', 'POST', 'PUT'], 'must be GET, POST or PUT')
      .default('GET'),
    SMS_HEADERS: readAs(
      text =>
        new Headers(z.record(z.string(), z.string()).parse(JSON.parse(text))),
      'a JSON object of header names and values',
    ).optional(),
    SMS_BODY: z.string().optional(),
    SMS_SUCCESS: readAs(
      text => new RegExp(text),
      "a regular expression that matches the gateway's reply only when it has taken the text",
    ),
  })
  .refine(({SMS_METHOD, SMS_BODY}) => SMS_METHOD !== 'GET' || !SMS_BODY, {
    path: ['SMS_BODY'],
    error: 'needs SMS_METHOD to be POST or PUT',
  })
  .refine(
    ({SMS_URL, SMS_BODY = ''}) =>
      [/\{text\}/, /\{(phone|digits)\}/].every(mark =>
        mark.test(SMS_URL + SMS_BODY),
      ),
    {
      path: ['SMS_URL'],
      error: 'or SMS_BODY must hold {text}, and {phone} or {digits}',
    },
  );
export type SmsSettings = z.output<typeof SmsSettings>;

/** Names every setting that is wrong at once. An empty one counts as unset. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  env: NodeJS.ProcessEnv,
): z.output<Schema> {
  const given = Object.entries(env).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(given));
  if (!result.success) {
    const lines = result.error.issues.map(
      ({path, message}) => `  ${path.join('.')} ${message}`,
    );
    throw new OperatorError(
      ['The settings are not right:', ...lines].join('\n'),
    );
  }
  return result.data;
}
