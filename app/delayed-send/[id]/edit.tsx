export { EditMessageScreen as default } from "@/components/delayedSend/EditMessageScreen";
