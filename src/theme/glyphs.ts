import AlignLeft from 'lucide-react-native/icons/align-left';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Bold from 'lucide-react-native/icons/bold';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Brackets from 'lucide-react-native/icons/brackets';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Camera from 'lucide-react-native/icons/camera';
import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Clock from 'lucide-react-native/icons/clock';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Code from 'lucide-react-native/icons/code';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Command from 'lucide-react-native/icons/command';
import Copy from 'lucide-react-native/icons/copy';
import Crown from 'lucide-react-native/icons/crown';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileCode from 'lucide-react-native/icons/file-code';
import FileDown from 'lucide-react-native/icons/file-down';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import Files from 'lucide-react-native/icons/files';
import Focus from 'lucide-react-native/icons/focus';
import Folder from 'lucide-react-native/icons/folder';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import FolderX from 'lucide-react-native/icons/folder-x';
import GitCompare from 'lucide-react-native/icons/git-compare';
import Globe from 'lucide-react-native/icons/globe';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Hash from 'lucide-react-native/icons/hash';
import Heading from 'lucide-react-native/icons/heading';
import Heading1 from 'lucide-react-native/icons/heading-1';
import Heading2 from 'lucide-react-native/icons/heading-2';
import Heading3 from 'lucide-react-native/icons/heading-3';
import Highlighter from 'lucide-react-native/icons/highlighter';
import History from 'lucide-react-native/icons/history';
import Image from 'lucide-react-native/icons/image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import Import from 'lucide-react-native/icons/import';
import IndentDecrease from 'lucide-react-native/icons/indent-decrease';
import IndentIncrease from 'lucide-react-native/icons/indent-increase';
import Info from 'lucide-react-native/icons/info';
import Italic from 'lucide-react-native/icons/italic';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import Layers from 'lucide-react-native/icons/layers';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Link from 'lucide-react-native/icons/link';
import Link2 from 'lucide-react-native/icons/link-2';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListFilter from 'lucide-react-native/icons/list-filter';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import ListTodo from 'lucide-react-native/icons/list-todo';
import ListTree from 'lucide-react-native/icons/list-tree';
import Lock from 'lucide-react-native/icons/lock';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Maximize from 'lucide-react-native/icons/maximize';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Menu from 'lucide-react-native/icons/menu';
import Merge from 'lucide-react-native/icons/merge';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCirclePlus from 'lucide-react-native/icons/message-circle-plus';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import Minus from 'lucide-react-native/icons/minus';
import Monitor from 'lucide-react-native/icons/monitor';
import Moon from 'lucide-react-native/icons/moon';
import Network from 'lucide-react-native/icons/network';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Palette from 'lucide-react-native/icons/palette';
import PanelRightClose from 'lucide-react-native/icons/panel-right-close';
import PanelRightOpen from 'lucide-react-native/icons/panel-right-open';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pencil from 'lucide-react-native/icons/pencil';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Play from 'lucide-react-native/icons/play';
import Plug from 'lucide-react-native/icons/plug';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import Quote from 'lucide-react-native/icons/quote';
import Redo2 from 'lucide-react-native/icons/redo-2';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Replace from 'lucide-react-native/icons/replace';
import ReplaceAll from 'lucide-react-native/icons/replace-all';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Route from 'lucide-react-native/icons/route';
import Scissors from 'lucide-react-native/icons/scissors';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Send from 'lucide-react-native/icons/send';
import Server from 'lucide-react-native/icons/server';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Shuffle from 'lucide-react-native/icons/shuffle';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import SquareCode from 'lucide-react-native/icons/square-code';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import Sun from 'lucide-react-native/icons/sun';
import Table from 'lucide-react-native/icons/table';
import Table2 from 'lucide-react-native/icons/table-2';
import Tag from 'lucide-react-native/icons/tag';
import Tags from 'lucide-react-native/icons/tags';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Type from 'lucide-react-native/icons/type';
import Underline from 'lucide-react-native/icons/underline';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Unlink from 'lucide-react-native/icons/unlink';
import User from 'lucide-react-native/icons/user';
import Video from 'lucide-react-native/icons/video';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import Waypoints from 'lucide-react-native/icons/waypoints';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import WrapText from 'lucide-react-native/icons/wrap-text';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';

/** Each icon is imported singly: the package's root would add all of Lucide to a phone's bundle. */
export const glyphs = {
  'align-left': AlignLeft,
  'arrow-down': ArrowDown,
  'arrow-down-up': ArrowDownUp,
  'arrow-left': ArrowLeft,
  'arrow-left-right': ArrowLeftRight,
  'arrow-right': ArrowRight,
  'arrow-up': ArrowUp,
  'arrow-up-right': ArrowUpRight,
  'audio-lines': AudioLines,
  bold: Bold,
  'book-open': BookOpen,
  bookmark: Bookmark,
  'bookmark-plus': BookmarkPlus,
  brackets: Brackets,
  calendar: Calendar,
  'calendar-check': CalendarCheck,
  camera: Camera,
  'case-sensitive': CaseSensitive,
  check: Check,
  'check-check': CheckCheck,
  'chevron-down': ChevronDown,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'chevron-up': ChevronUp,
  circle: Circle,
  'circle-alert': CircleAlert,
  'circle-check': CircleCheck,
  'circle-dashed': CircleDashed,
  'circle-dot': CircleDot,
  'circle-user': CircleUser,
  clock: Clock,
  cloud: Cloud,
  'cloud-off': CloudOff,
  'cloud-upload': CloudUpload,
  'cloud-check': CloudCheck,
  'cloud-alert': CloudAlert,
  code: Code,
  'columns-2': Columns2,
  command: Command,
  copy: Copy,
  crown: Crown,
  download: Download,
  ellipsis: Ellipsis,
  'ellipsis-vertical': EllipsisVertical,
  'external-link': ExternalLink,
  eye: Eye,
  'eye-off': EyeOff,
  file: File,
  'file-archive': FileArchive,
  'file-code': FileCode,
  'file-down': FileDown,
  'file-plus': FilePlus,
  'file-text': FileText,
  files: Files,
  focus: Focus,
  folder: Folder,
  'folder-input': FolderInput,
  'folder-open': FolderOpen,
  'folder-plus': FolderPlus,
  'folder-x': FolderX,
  'git-compare': GitCompare,
  globe: Globe,
  'hard-drive': HardDrive,
  hash: Hash,
  heading: Heading,
  'heading-1': Heading1,
  'heading-2': Heading2,
  'heading-3': Heading3,
  highlighter: Highlighter,
  history: History,
  image: Image,
  'image-plus': ImagePlus,
  images: Images,
  import: Import,
  'indent-decrease': IndentDecrease,
  'indent-increase': IndentIncrease,
  info: Info,
  italic: Italic,
  'key-round': KeyRound,
  languages: Languages,
  layers: Layers,
  'life-buoy': LifeBuoy,
  lightbulb: Lightbulb,
  link: Link,
  'link-2': Link2,
  'link-2-off': Link2Off,
  list: List,
  'list-checks': ListChecks,
  'list-filter': ListFilter,
  'list-ordered': ListOrdered,
  'list-todo': ListTodo,
  'list-tree': ListTree,
  lock: Lock,
  'log-in': LogIn,
  'log-out': LogOut,
  mail: Mail,
  maximize: Maximize,
  'maximize-2': Maximize2,
  menu: Menu,
  merge: Merge,
  'message-circle': MessageCircle,
  'message-circle-plus': MessageCirclePlus,
  mic: Mic,
  'mic-off': MicOff,
  'minimize-2': Minimize2,
  minus: Minus,
  monitor: Monitor,
  moon: Moon,
  network: Network,
  'notebook-pen': NotebookPen,
  palette: Palette,
  'panel-right-close': PanelRightClose,
  'panel-right-open': PanelRightOpen,
  paperclip: Paperclip,
  pencil: Pencil,
  'pen-line': PenLine,
  pin: Pin,
  'pin-off': PinOff,
  play: Play,
  plug: Plug,
  plus: Plus,
  printer: Printer,
  quote: Quote,
  'redo-2': Redo2,
  'refresh-cw': RefreshCw,
  replace: Replace,
  'replace-all': ReplaceAll,
  'rotate-ccw': RotateCcw,
  route: Route,
  scissors: Scissors,
  search: Search,
  'search-x': SearchX,
  send: Send,
  server: Server,
  settings: Settings,
  share: Share,
  'shield-check': ShieldCheck,
  shuffle: Shuffle,
  'sliders-horizontal': SlidersHorizontal,
  smartphone: Smartphone,
  sparkles: Sparkles,
  'spell-check': SpellCheck,
  square: Square,
  'square-check': SquareCheck,
  'square-code': SquareCode,
  'square-kanban': SquareKanban,
  star: Star,
  'star-off': StarOff,
  stethoscope: Stethoscope,
  strikethrough: Strikethrough,
  sun: Sun,
  table: Table,
  'table-2': Table2,
  tag: Tag,
  tags: Tags,
  'text-cursor-input': TextCursorInput,
  'trash-2': Trash2,
  'triangle-alert': TriangleAlert,
  type: Type,
  underline: Underline,
  'undo-2': Undo2,
  unlink: Unlink,
  user: User,
  video: Video,
  'wand-sparkles': WandSparkles,
  waypoints: Waypoints,
  'wifi-off': WifiOff,
  'wrap-text': WrapText,
  x: X,
  'zoom-in': ZoomIn,
  'zoom-out': ZoomOut,
};

export type Glyph = keyof typeof glyphs;
