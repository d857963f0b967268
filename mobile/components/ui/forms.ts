// Apart from the rest of the kit, so that the first screen does not load the form libraries.
export { CodeField } from './fields/CodeField';
export { DateTimeField } from './fields/DateTimeField';
export { FormDateTimeField, FormPhoneField, FormTextField } from './fields/formFields';
export { PhoneField } from './fields/PhoneField';
export { FormScreen } from './layout/FormScreen';
