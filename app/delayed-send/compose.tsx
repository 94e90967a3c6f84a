export { ComposeScreen as default } from "@/components/delayedSend/ComposeScreen";
