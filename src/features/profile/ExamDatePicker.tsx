import { useToday } from "@/hooks/use-today";
import { useServices } from "@/lib/services";
import { useActions, useProfile } from "@/store/use-store";

export function ExamDatePicker({ onClose }: { onClose(): void }) {
  const { DatePicker } = useServices();
  const { setExamDay } = useActions();
  const { examDay } = useProfile();
  const today = useToday();
  return (
    <DatePicker
      initialDay={examDay !== null && examDay > today ? examDay : today}
      minimumDay={today}
      onCancel={onClose}
      onSelect={(day) => {
        onClose();
        setExamDay(day);
      }}
    />
  );
}
