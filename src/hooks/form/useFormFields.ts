import { getIn, useFormik, type FormikValues } from 'formik';
import { useEffect, useRef, useState } from 'react';
import type { FieldErrors, FieldProps } from '../../components';
import type { ValidationIssue } from '../../domain/validation';
import { formatIssue } from '../../i18n/formatIssue';

type ErrorsByPath = Record<string, FieldErrors>;

/** Groups issues by field. `details.steps[2].text` belongs to row 2 of the field `details.steps`. */
function groupIssues(issues: ValidationIssue[]): ErrorsByPath {
  const errorsByPath: ErrorsByPath = {};
  for (const issue of issues) {
    const [path, index] = issue.path.split(/[[\]]/);
    const errors = (errorsByPath[path] ??= {});
    if (index === undefined) {
      errors.error = formatIssue(issue);
    } else {
      errors.itemErrors = { ...errors.itemErrors, [index]: formatIssue(issue) };
    }
  }
  return errorsByPath;
}

export interface FormFields<Values> {
  values: Values;
  /** Whether `values` differs from the initial values. */
  isDirty: boolean;
  bindField<Key extends keyof Values & string>(
    key: Key,
  ): FieldProps<Values[Key]>;
  bindPath<Value>(path: string): FieldProps<Value>;
  /** Updates the fields' messages and resolves whether the values are valid. */
  validateFields(): Promise<boolean>;
}

/** Holds form values and their messages. Validation runs on request, not on each keystroke. */
export function useFormFields<Values extends FormikValues>(
  initialValues: Values,
  listIssues: (values: Values) => ValidationIssue[],
): FormFields<Values> {
  // useFormik ignores initialValues after mount but deep-clones it on every render, which is slow for a large sigil.
  const initialValuesRef = useRef(initialValues);
  useEffect(() => {
    initialValuesRef.current = {} as Values;
  }, []);

  const formik = useFormik<Values>({
    initialValues: initialValuesRef.current,
    validate: values => groupIssues(listIssues(values)),
    validateOnChange: false,
    // The caller saves after validateFields, because it also guards against a second submit.
    onSubmit: () => {},
  });
  const [changeHandlers] = useState<Record<string, (value: unknown) => void>>(
    {},
  );

  function bindPath<Value>(path: string): FieldProps<Value> {
    changeHandlers[path] ??= value => formik.setFieldValue(path, value);
    return {
      value: getIn(formik.values, path),
      onChange: changeHandlers[path],
      ...(formik.errors as ErrorsByPath)[path],
    };
  }

  return {
    values: formik.values,
    isDirty: formik.dirty,
    bindField: bindPath,
    bindPath,
    validateFields: async () =>
      Object.keys(await formik.validateForm()).length === 0,
  };
}
