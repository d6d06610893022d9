export { WorkoutDetailScreen as default } from '@/components/workouts/workout-detail-screen'
