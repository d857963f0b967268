export { useDiscardGuard } from './useDiscardGuard';
export { showFormError, useZodForm } from './useZodForm';
