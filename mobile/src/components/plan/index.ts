export * from './PlanProvider'
export * from './useWithPlan'
