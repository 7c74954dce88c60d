<resources>
    <string name="app_name">Daynotch</string>
    <string name="widget_description">A latest value or today’s total. Tap it to log.</string>
    <string name="widget_unavailable">Open Daynotch to set up this widget.</string>
    <string name="widget_chooser_title">What should this widget show?</string>
    <string name="widget_chooser_create">Set up another</string>
</resources>
