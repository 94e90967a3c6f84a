export { FrogsScreen as default } from "@/components/frogs/FrogsScreen";
