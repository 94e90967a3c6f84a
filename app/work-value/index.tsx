export { WorkValueScreen as default } from "@/components/workValue/WorkValueScreen";
