import { validateQuestion } from '@/domain/advice/questions';

it('counts an emoji as one character toward the maximum', () => {
  expect(validateQuestion({ babyId: null, text: '🥜'.repeat(1000) })).toEqual({});
});

it('counts an emoji as one character toward the minimum', () => {
  expect(validateQuestion({ babyId: null, text: 'Is 🥜 ok??' })).toEqual({
    text: 'Your question needs at least 10 characters.',
  });
});
