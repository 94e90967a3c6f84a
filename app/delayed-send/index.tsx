export { QueueScreen as default } from "@/components/delayedSend/QueueScreen";
