import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { FigureRow } from "@/components/FigureRow";
import { RadioRow, RowContent } from "@/components/ListRow";
import { SegmentedControl, type Segment } from "@/components/SegmentedControl";
import { SubjectIcon } from "@/components/SubjectIcon";
import { sumBy } from "@/domain/arrays";
import type { ExamPaper } from "@/domain/content";
import type { MockExamFormat } from "@/domain/records";
import { formatDuration } from "@/lib/format";
import { layout } from "@/theme";

import type { ExamSetup } from "./use-exam-setup";

const FORMATS: Segment<MockExamFormat>[] = [
  { value: "FULL", label: "Complet" },
  { value: "SINGLE", label: "Une matière" },
  { value: "BRIDGE", label: "Passerelle" },
];

const DESCRIPTIONS: Record<MockExamFormat, string> = {
  FULL: "Noté comme le jour de l’examen. Chaque matière a son temps, et vous pouvez faire une pause entre deux matières.",
  SINGLE: "Choisissez une matière, avec son temps et son barème officiels.",
  BRIDGE:
    "Vous avez réussi l’écrit d’un autre de ces métiers il y a moins de trois ans ? La passerelle ne compte que ces deux matières. Vérifiez vos droits auprès de votre chambre de métiers.",
};

function getRowContent({
  subjectId,
  name,
  questionCount,
  durationMin,
  coefficient,
  eliminatoryMark,
}: ExamPaper) {
  return {
    title: name,
    subtitle: `${questionCount} questions · ${durationMin} min · coefficient ${coefficient}\nÉliminatoire sous ${eliminatoryMark}/20`,
    leading: <SubjectIcon subjectId={subjectId} />,
  };
}

export function ExamOverview({ setup }: { setup: ExamSetup }) {
  const { format, allPapers, selectedPapers } = setup;
  return (
    <>
      <SegmentedControl
        label="Type d’examen"
        segments={FORMATS}
        value={format}
        onChange={setup.setFormat}
      />
      <AppText variant="caption">{DESCRIPTIONS[format]}</AppText>
      <FigureRow
        figures={[
          { label: "Questions", value: sumBy(selectedPapers, (paper) => paper.questionCount) },
          {
            label: "Durée",
            value: formatDuration(sumBy(selectedPapers, (paper) => paper.durationMin * 60_000)),
          },
          { label: "Moyenne requise", value: `${setup.passAverage}/20` },
        ]}
      />
      {format === "SINGLE" ? (
        <View role="radiogroup" aria-label="Matière" style={layout.tightColumn}>
          {allPapers.map((paper) => (
            <RadioRow
              key={paper.subjectId}
              {...getRowContent(paper)}
              isSelected={selectedPapers.includes(paper)}
              onPress={() => setup.selectSinglePaper(paper.subjectId)}
            />
          ))}
        </View>
      ) : (
        <Card style={layout.column}>
          {selectedPapers.map((paper) => (
            <RowContent key={paper.subjectId} {...getRowContent(paper)} />
          ))}
        </Card>
      )}
    </>
  );
}
