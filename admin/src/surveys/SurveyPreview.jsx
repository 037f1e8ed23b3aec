import { SCALE_VALUES, hasOptions } from '@kapualj/domain/surveys';
import CheckboxIcon from '@mui/icons-material/CheckBoxOutlineBlankRounded';
import RadioIcon from '@mui/icons-material/RadioButtonUncheckedRounded';
import { Stack, Typography, styled } from '@mui/material';
import { useWatch } from 'react-hook-form';
import { PhoneFrame } from '../ui/PhoneFrame.jsx';
import { getFilledOptions } from './survey-display.js';

const AnswerBox = styled('div')(({ theme }) => ({
  display: 'flex',
  gap: 10,
  padding: '11px 14px',
  border: `1px solid ${theme.palette.divider}`,
  borderRadius: 16,
  background: theme.palette.background.paper,
}));

const Caption = (props) => <Typography variant="caption" color="textSecondary" {...props} />;

function QuestionPreview({ question, number }) {
  const { kind, text, required } = question;
  const OptionIcon = kind === 'multi' ? CheckboxIcon : RadioIcon;
  return (
    <Stack spacing={1}>
      <Typography variant="h3">
        {number}. {text} {required && <Caption>Kötelező</Caption>}
      </Typography>
      {hasOptions(question) &&
        getFilledOptions(question).map((option, index) => (
          <AnswerBox key={index}>
            <OptionIcon color="action" /> {option}
          </AnswerBox>
        ))}
      {kind === 'scale' && (
        <>
          <Stack direction="row" spacing={1}>
            {SCALE_VALUES.map((value) => (
              <AnswerBox key={value} sx={{ flex: 1, justifyContent: 'center', fontWeight: 700 }}>
                {value}
              </AnswerBox>
            ))}
          </Stack>
          <Caption>1: egyáltalán nem, 5: teljes mértékben</Caption>
        </>
      )}
      {kind === 'text' && (
        <AnswerBox sx={{ minHeight: 80, color: 'text.secondary' }}>Írja le röviden</AnswerBox>
      )}
    </Stack>
  );
}

export function SurveyPreview() {
  const [title, description, questions = []] = useWatch({
    name: ['title', 'description', 'questions'],
  });
  return (
    <PhoneFrame>
      <Stack spacing={2} sx={{ p: 2, pt: 3, overflowWrap: 'anywhere' }}>
        <Typography variant="h6" component="p">
          {title || 'A kérdőív címe'}
        </Typography>
        {description && (
          <Typography color="textSecondary" sx={{ whiteSpace: 'pre-line' }}>
            {description}
          </Typography>
        )}
        {questions.map((question, index) => (
          <QuestionPreview key={index} question={question} number={index + 1} />
        ))}
      </Stack>
    </PhoneFrame>
  );
}
