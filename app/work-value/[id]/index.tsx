export { JobScreen as default } from "@/components/workValue/JobScreen";
