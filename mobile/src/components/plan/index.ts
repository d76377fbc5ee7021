export * from './PlanProvider'
export { useWithPlan } from './useWithPlan'
