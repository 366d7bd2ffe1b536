import {
  number,
  object,
  string,
  ValidationError,
  type AnyObjectSchema,
  type InferType,
  type NumberSchema,
  type StringSchema,
} from 'yup';

// yup replaces ${path} with the variable's name. No message includes the value, which can be secret.
function createUrlVariable(protocols: string[]): StringSchema<string> {
  const message = `\${path} must be a URL that starts with ${protocols.join('// or ')}//`;
  return string()
    .required('${path} is not set')
    .test(
      'url',
      message,
      (url) => !url || (URL.canParse(url) && protocols.includes(new URL(url).protocol)),
    );
}

function createIntegerVariable(max: number): NumberSchema {
  const message = `\${path} must be an integer from 0 to ${max}`;
  return number().typeError(message).integer(message).min(0, message).max(max, message);
}

export const databaseConfigSchema = object({
  DATABASE_URL: createUrlVariable(['postgres:', 'postgresql:']),
});

export const serverConfigSchema = databaseConfigSchema.shape({
  SMTP_URL: createUrlVariable(['smtp:', 'smtps:']),
  MAIL_FROM: string()
    .required('${path} is not set')
    .matches(/\S@\S/, '${path} must contain an e-mail address'),
  AUTH_SECRET: string()
    .required('${path} is not set')
    .min(32, '${path} must have at least 32 characters'),
  PORT: createIntegerVariable(65_535).default(3000),
  TRUST_PROXY_HOPS: createIntegerVariable(10).default(0),
  COOPS_BASE_URL: createUrlVariable(['https:', 'http:']).default(
    'https://api.tidesandcurrents.noaa.gov',
  ),
  NWS_BASE_URL: createUrlVariable(['https:', 'http:']).default('https://api.weather.gov'),
});

/** Throws an error that names each missing or invalid variable in `environment`. */
export function readConfig<Schema extends AnyObjectSchema>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): InferType<Schema> {
  try {
    return schema.validateSync({ ...environment }, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    throw error instanceof ValidationError ? new Error(error.errors.join('\n')) : error;
  }
}
