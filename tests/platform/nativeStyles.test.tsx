import { render, screen } from '@testing-library/react-native';
import { Card } from '@/components/ui/layout/Card';
import { TextField } from '@/components/ui/forms/TextField';

describe('native styles', () => {
  it('draws a card with boxShadow', () => {
    render(<Card>{null}</Card>);

    expect(screen.root).toHaveStyle({ boxShadow: '0 2px 8px #5A461414' });
  });

  it('gives a single-line input no line height', () => {
    render(<TextField label="Name" value="Léa" />);

    expect(screen.getByLabelText('Name')).toHaveStyle({ fontSize: 15, lineHeight: undefined });
  });

  it('gives a multiline input the line height of body text', () => {
    render(<TextField multiline label="Note" value="" />);

    expect(screen.getByLabelText('Note')).toHaveStyle({ fontSize: 15, lineHeight: 22 });
  });
});
