export { BreathingScreen as default } from "@/components/breathing/BreathingScreen";
