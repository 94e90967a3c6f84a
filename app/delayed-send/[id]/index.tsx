export { MessageScreen as default } from "@/components/delayedSend/MessageScreen";
