import { JSONParser, type JSONParserOptions } from '@streamparser/json';
import { FileError } from '../../domain/transfer/fileError';
import type { PickedFile } from '../../services/files';
import type { TransferMonitor } from './monitor';
import { streamFileText } from './pickFile';

const SPREADSHEET_EXTENSION = /\.(csv|tsv|xlsx?|ods|numbers)$/i;
const TWO_DELIMITED_LINES = /^[^\r\n{[<]*?([,;\t])[^\r\n]*[\r\n]+[^\r\n]*\1/;
const SAMPLE_LENGTH = 500;
const SYNTAX_CHECK_CHUNK_LENGTH = 1_000_000;

function createStreamingParser(options: JSONParserOptions) {
  const parser = new JSONParser(options);
  let lastValue: unknown;
  parser.onValue = ({ value }) => {
    lastValue = value;
  };
  return {
    write(chunk: string): void {
      try {
        parser.write(chunk);
      } catch (cause) {
        throw new FileError({ code: 'malformed' }, { cause });
      }
    },
    end(): unknown {
      if (!parser.isEnded) {
        throw new FileError({ code: 'truncated' });
      }
      return lastValue;
    },
  };
}

/** The errors of `JSON.parse` differ between engines, so the streaming parser names the cause. */
function throwSyntaxProblem(text: string, cause: unknown): never {
  // These options drop each record as soon as it is parsed.
  const parser = createStreamingParser({ paths: ['$.*.*'], keepStack: false });
  for (let start = 0; start < text.length; start += SYNTAX_CHECK_CHUNK_LENGTH) {
    parser.write(text.slice(start, start + SYNTAX_CHECK_CHUNK_LENGTH));
  }
  parser.end();
  throw new FileError({ code: 'malformed' }, { cause });
}

/** Several times faster than the streaming parser, but it needs the whole text. */
function createBufferingParser() {
  const chunks: string[] = [];
  return {
    write(chunk: string): void {
      chunks.push(chunk);
    },
    end(): unknown {
      const text = chunks.splice(0).join('');
      try {
        return JSON.parse(text);
      } catch (cause) {
        return throwSyntaxProblem(text, cause);
      }
    },
  };
}

function assertStartsWithObject(text: string): void {
  if (text.startsWith('{')) {
    return;
  }
  const sample = text.slice(0, SAMPLE_LENGTH);
  if (sample.includes('"schemaVersion"')) {
    throw new FileError({ code: 'malformed' });
  }
  throw new FileError({ code: TWO_DELIMITED_LINES.test(sample) ? 'spreadsheet' : 'notBackup' });
}

async function parseJsonObject(file: PickedFile, monitor: TransferMonitor): Promise<unknown> {
  const parser = file.fitsInString
    ? createBufferingParser()
    : createStreamingParser({ paths: ['$'] });
  let isBlank = true;
  await streamFileText(file, monitor, chunk => {
    if (isBlank && chunk.trimStart() !== '') {
      assertStartsWithObject(chunk.trimStart());
      isBlank = false;
    }
    parser.write(chunk);
  });
  if (isBlank) {
    throw new FileError({ code: 'empty' });
  }
  return parser.end();
}

/** Parses a file that holds one JSON object, or throws a `FileError` that names the cause. */
export async function readJsonFile(file: PickedFile, monitor: TransferMonitor): Promise<unknown> {
  try {
    return await parseJsonObject(file, monitor);
  } catch (cause) {
    const isOtherFormat =
      cause instanceof FileError && ['notUtf8', 'notBackup'].includes(cause.problem.code);
    throw isOtherFormat && SPREADSHEET_EXTENSION.test(file.name)
      ? new FileError({ code: 'spreadsheet' }, { cause })
      : cause;
  }
}
