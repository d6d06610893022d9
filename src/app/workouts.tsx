export { WorkoutListScreen as default } from '@/components/workouts/workout-list-screen'
