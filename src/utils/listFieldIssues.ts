import type { Schema } from 'yup';
import { ValidationError } from 'yup';

/**
 * Returns the first failure of each field of an object `schema` whose messages
 * are the cause codes of `Issue`.
 */
export function listFieldIssues<Issue extends { field: string; cause: string }>(
  schema: Schema,
  value: unknown,
): Issue[] {
  try {
    schema.validateSync(value, { abortEarly: false, strict: true });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    return error.inner
      .filter(
        ({ path }, index, errors) =>
          errors.findIndex(other => other.path === path) === index,
      )
      .map(({ path, message }) => ({ field: path, cause: message }) as Issue);
  }
}
