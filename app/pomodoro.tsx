export { PomodoroScreen as default } from "@/components/pomodoro/PomodoroScreen";
