export { SalaryScreen as default } from "@/components/salary/SalaryScreen";
