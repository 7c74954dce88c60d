<resources>
    <dimen name="widget_radius">22dp</dimen>
</resources>
