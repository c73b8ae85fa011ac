export class ValidationError extends Error {
  readonly fieldErrors: Partial<Record<string, string>>;

  constructor(fieldErrors: Partial<Record<string, string>>) {
    super(`Invalid fields: ${JSON.stringify(fieldErrors)}`);
    this.name = 'ValidationError';
    this.fieldErrors = fieldErrors;
  }
}
