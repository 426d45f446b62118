import { StyleSheet, View } from 'react-native';
import { FieldError, TextField } from '../../../components/ui/TextField';
import { isNumericTag } from '../../../serverTools/tagForm';

export const TAG_LABELS = {
  title: 'Title',
  artist: 'Artist',
  album: 'Album',
  genre: 'Genre',
  year: 'Year',
  trackNumber: 'Track number',
};

/** The inputs for `tagNames`. `inputsRef` receives them by tag name. */
export function TagFields({ form, tagNames, inputsRef, onLayout }) {
  const numericNames = tagNames.filter(isNumericTag);

  function renderField(tagName, props) {
    const nextName = tagNames[tagNames.indexOf(tagName) + 1];
    return (
      <TextField
        key={tagName}
        ref={input => {
          inputsRef.current[tagName] = input;
        }}
        label={tagName === 'title' ? 'Title (required)' : TAG_LABELS[tagName]}
        value={form.getText(tagName)}
        placeholder={form.isMixed(tagName) ? 'Differs by track' : undefined}
        readOnly={form.progress !== null}
        autoCorrect={false}
        enterKeyHint={nextName ? 'next' : 'done'}
        submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => inputsRef.current[nextName]?.focus()}
        onChangeText={text => form.setText(tagName, text)}
        {...props}
      />
    );
  }

  return (
    <View style={styles.fields} onLayout={onLayout}>
      {tagNames
        .filter(tagName => !isNumericTag(tagName))
        .map(tagName =>
          renderField(tagName, {
            error: form.errors[tagName],
            autoCapitalize: 'words',
          }),
        )}
      <View style={styles.numericGroup}>
        <View style={styles.numericRow}>
          {numericNames.map(tagName =>
            renderField(tagName, {
              isInvalid: Boolean(form.errors[tagName]),
              inputMode: 'numeric',
              style: styles.numericField,
            }),
          )}
        </View>
        {numericNames
          .filter(tagName => form.errors[tagName])
          .map(tagName => (
            <FieldError key={tagName}>{form.errors[tagName]}</FieldError>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 10 },
  numericGroup: { gap: 6 },
  numericRow: { flexDirection: 'row', gap: 12 },
  numericField: { flex: 1 },
});
