export { RepeatFields } from './RepeatFields'
