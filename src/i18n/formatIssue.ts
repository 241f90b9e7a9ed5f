import type { IssueMessage } from '../domain/validation';
import { t } from '.';

export function formatIssue({ code, limit }: IssueMessage): string {
  return t(`validation.${code}`, { limit: limit?.toLocaleString('en') });
}
